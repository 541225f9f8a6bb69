import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { size, textStyles } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

interface SelectProps<Value extends string> {
  label: string;
  value: Value;
  options: { value: Value; label: string }[];
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** The platform's own picker: a wheel on an iPhone, a menu elsewhere. */
export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
  style,
}: SelectProps<Value>): ReactNode {
  const { text, card, secondary } = usePalette();
  return (
    <View style={style}>
      <Picker
        accessibilityLabel={label}
        selectedValue={value}
        onValueChange={(picked) => onChange(picked)}
        dropdownIconColor={secondary}
        style={[styles.picker, { color: text, backgroundColor: card }]}
        itemStyle={[styles.wheel, { color: text }]}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </View>
  );
}

const { fontFamily, fontSize } = textStyles.body;

const styles = StyleSheet.create({
  picker: {
    minHeight: size.target,
    borderWidth: 0,
    ...(Platform.OS === 'web' && { fontFamily, fontSize, marginLeft: -4 }),
  },
  wheel: { height: 120, fontSize },
});
