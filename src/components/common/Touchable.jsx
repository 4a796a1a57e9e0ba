import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: dims while pressed or disabled. */
export default function Touchable({
  role = 'button',
  disabled,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
