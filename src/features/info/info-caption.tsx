import type { ReactNode } from 'react';
import type { Customization } from '@/types/layout';
import { TileCaption } from '@/features/accessories/common/tile-caption';
import { iconForms } from '@/lib/icons/icon-forms';

export function InfoCaption({ widget: { customName, iconKey }, ownName }: { widget: Customization; ownName?: string }): ReactNode {
  return <TileCaption name={customName || ownName} glyph={iconForms(iconKey)?.active} />;
}
