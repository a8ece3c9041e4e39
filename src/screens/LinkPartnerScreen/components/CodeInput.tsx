import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { CodeBoxes } from '@/features/couple/CodeBoxes';
import { LINK_CODE_LENGTH, normalizeLinkCode } from '@/features/couple/linkCode';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

/** One transparent input over the boxes, so that paste and screen readers treat it as one field. */
export function CodeInput({ code, isInvalid, onChange, onSubmit }: CodeInputProps) {
  const { t } = useTranslation('couple');
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.container}>
      <CodeBoxes
        code={code}
        variant={isInvalid ? 'invalid' : 'outlined'}
        activeIndex={isFocused ? code.length : undefined}
      />
      <TextInput
        aria-label={t('codeLabel')}
        value={code}
        onChangeText={(text) =>
          onChange(Array.from(normalizeLinkCode(text)).slice(0, LINK_CODE_LENGTH).join(''))
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={onSubmit}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        enterKeyHint="done"
        // `caretHidden` would also suppress the Paste menu.
        cursorColor="transparent"
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
  // The smallest font keeps the text at the left edge, so that a tap puts the caret at its end.
  input: { color: 'transparent', fontSize: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
