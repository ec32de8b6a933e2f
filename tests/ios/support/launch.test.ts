import { App, fromApp } from './app';

it('each launch is on its own device', async () => {
  for (const app of [new App('iPhone', { fontScale: 2 }), new App('iPad'), new App('iPad', { window: { width: 320, height: 820 } })]) {
    await app.launch({ homes: [] });
    const { Dimensions, Platform } = fromApp('react-native');
    const { window, fontScale, idiom } = app.system;
    expect(Dimensions.get('window')).toMatchObject({ ...window, fontScale });
    expect(app.root.layout).toMatchObject(window);
    expect(Platform.isPad).toBe(idiom === 'pad');
  }
});
