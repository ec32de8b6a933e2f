import type { GlyphName } from '@/lib/icons/glyphs';
import type { Scene } from '@/types/home';
import { useEffect, useState } from 'react';
import { glyphFor } from '@/features/accessories/common/look';
import { tick } from '@/lib/haptics';
import { useWording } from '@/lib/i18n';
import { sceneIconKey } from '@/lib/icons/scene-icon';
import { runScene } from '@/stores/live';

const RESULT_SHOWN_MS = 3000;

const phaseGlyphs = { running: 'dots-horizontal', ran: 'check', failed: 'alert-circle-outline' } as const;

export const sceneGlyph = (name: string, iconKey?: string): GlyphName => glyphFor(iconKey ?? sceneIconKey(name), true, 'creation');

type SceneRun = { run: () => void; failed: boolean; status?: string; glyph?: GlyphName };

/** Runs a scene, and says for a moment how that went. */
export function useSceneRun(scene: Scene): SceneRun {
  const { t } = useWording();
  const [phase, setPhase] = useState<keyof typeof phaseGlyphs>();

  useEffect(() => {
    if (phase !== 'ran' && phase !== 'failed')
      return;
    const timer = setTimeout(setPhase, RESULT_SHOWN_MS, undefined);
    return () => clearTimeout(timer);
  }, [phase]);

  function run(): void {
    if (phase === 'running')
      return;
    tick();
    setPhase('running');
    void runScene(scene).then(result => setPhase(result === 'cancelled' ? undefined : result));
  }

  return { run, failed: phase === 'failed', status: phase && t(`scenes.${phase}`), glyph: phase && phaseGlyphs[phase] };
}
