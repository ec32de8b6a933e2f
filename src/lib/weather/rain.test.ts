import { comingRain, HOUR_MS } from './rain';
import { localWeatherSource } from './weather-source';

afterEach(jest.useRealTimers);

it.each(['2027-03-27T23:40Z', '2027-10-31T00:20Z', '2027-10-31T01:20Z'])('gives six hours in a row at %s, as the clocks change', async (time) => {
  const now = Date.parse(time);
  jest.useFakeTimers({ now });
  const starts = comingRain(await localWeatherSource.fetch({ lat: 51.51, lon: -0.13 }), now).map(({ start }) => start);
  expect(starts.map(start => Math.ceil((start - now) / HOUR_MS) + 1)).toEqual([1, 2, 3, 4, 5, 6]);
});

it('shows an hour once, though a stored reading lists it twice', () => {
  const hourlyRainProb = ['00', '01', '01', '02'].map(hour => ({ time: `2027-03-28T${hour}:00Z`, pct: 10 }));
  expect(comingRain({ hourlyRainProb }, Date.parse('2027-03-28T00:30Z'))).toHaveLength(3);
});
