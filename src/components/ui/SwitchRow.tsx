import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../theme';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  isDisabled = false,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      controls={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={12}
          trackColor={{ false: colors.fieldBorder, true: colors.primary }}
          thumbColor={colors.switchThumb}
          ios_backgroundColor={colors.fieldBorder}
        />
      }
    />
  );
}
