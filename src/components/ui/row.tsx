import type { ReactNode } from 'react';
import type { IconSquareProps } from './icon-square';
import type { Tone } from './tones';
import type { TouchableProps } from './touchable';
import { View } from 'react-native';
import { IconSquare } from './icon-square';
import { CheckMark, SwitchMark } from './marks';
import { Text } from './text';
import { Touchable } from './touchable';

export type RowProps = Omit<TouchableProps, 'children' | 'role'> & {
  title: string;
  icon?: IconSquareProps;
  detail?: string;
  detailTone?: Tone;
  /** With a role other than `button`, the row shows `checked` as a mark. */
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  checked?: boolean;
  /** Drawn inside the row's touch area. */
  accessory?: ReactNode;
  /** Buttons of their own, beside it. */
  trailing?: ReactNode;
};

export function Row(rowProps: RowProps): ReactNode {
  const { title, icon, detail, detailTone = 'muted', role = 'button', checked = false, accessory, trailing, testID, ...props } = rowProps;
  const Mark = role === 'switch' ? SwitchMark : CheckMark;
  const Area = props.onPress ? Touchable : View;
  const touch = props.onPress && { role, 'aria-checked': role === 'button' ? undefined : checked, ...props };
  const sides = trailing ? 'pl-4 pr-1' : 'px-4';
  return (
    <View testID={testID} className="flex-row items-center">
      <Area {...touch as object} className={`min-h-16 flex-1 flex-row items-center gap-3 py-2 ${sides} ${touch ? 'active:opacity-60' : ''}`}>
        {icon && <IconSquare small {...icon} />}
        <View className="flex-1">
          {/* Never cut short: names often differ only in their last word. */}
          <Text type="name">{title}</Text>
          {detail ? <Text type="small" tone={detailTone}>{detail}</Text> : null}
        </View>
        {accessory}
        {role !== 'button' && <Mark checked={checked} />}
      </Area>
      {trailing ? <View className="flex-row items-center gap-1 pr-3">{trailing}</View> : null}
    </View>
  );
}

export function Heading({ children, className = 'px-4 pt-4 pb-2' }: { children: string; className?: string }): ReactNode {
  return <Text role="heading" aria-level={2} type="overline" tone="muted" className={className}>{children}</Text>;
}

export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <View>
      {title ? <Heading>{title}</Heading> : null}
      <View className="overflow-hidden rounded-2xl bg-tile">{children}</View>
    </View>
  );
}
