import type { GlyphName } from '@/lib/icons/glyphs';
import type { Scene } from '@/types/home';
import { create } from 'zustand';
import { announce } from '@/components/ui';
import { glyphFor } from '@/features/accessories/common/look';
import { tick } from '@/lib/haptics';
import { useWording } from '@/lib/i18n';
import { sceneIconKey } from '@/lib/icons/scene-icon';
import { runScene } from '@/stores/live';

const RESULT_SHOWN_MS = 3000;

const phaseGlyphs = { running: 'dots-horizontal', ran: 'check', partly: 'alert-circle-outline', failed: 'alert-circle-outline' } as const;

/** While `asking`, the scene's actions are read and perhaps confirmed, and nothing runs yet. */
type Run = { phase: 'asking' | keyof typeof phaseGlyphs };

// Kept by scene, because lists reuse their rows and tiles, and a question takes the place of the scene's sheet.
const useRuns = create<Record<string, Run | undefined>>(() => ({}));

async function runAndShow(scene: Scene): Promise<void> {
  const current = (): Run | undefined => useRuns.getState()[scene.id];
  const show = (run: Run | undefined): void => useRuns.setState({ [scene.id]: run });
  if (current()?.phase === 'asking' || current()?.phase === 'running')
    return;
  tick();
  show({ phase: 'asking' });
  const result = await runScene(scene, () => show({ phase: 'running' }));
  if (result === 'cancelled')
    return show(undefined);

  // A failure has its toast.
  if (result === 'ran')
    announce(useWording.getState().t('scenes.ran'));
  const ended = { phase: result };
  show(ended);
  setTimeout(() => current() === ended && show(undefined), RESULT_SHOWN_MS);
}

export const sceneGlyph = (name: string, iconKey?: string): GlyphName => glyphFor(iconKey ?? sceneIconKey(name), true, 'creation');

type SceneRun = { run: () => void; failed: boolean; status?: string; glyph?: GlyphName };

/** Runs a scene, and says for a moment how that went. */
export function useSceneRun(scene: Scene): SceneRun {
  const { t } = useWording();
  const phase = useRuns(runs => runs[scene.id]?.phase);
  const shown = phase === 'asking' ? undefined : phase;
  return {
    run: () => void runAndShow(scene),
    failed: shown === 'failed' || shown === 'partly',
    status: shown && t(`scenes.${shown}`),
    glyph: shown && phaseGlyphs[shown],
  };
}
