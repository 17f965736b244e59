import TextField from '../../ui/TextField.js';

/**
 * A field for coordinates, distances and bearings. iOS opens on its digits and punctuation. Android
 * has no such type and shows its full keyboard; some of its numeric ones lack a minus sign.
 */
export default function NotationField(fieldProps) {
  return (
    <TextField
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
