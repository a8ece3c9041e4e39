import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { countCharacters, describeLengthError, type LengthLimits } from '@/api/text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles, radius, sizes, spacing, typography, useTheme } from '@/theme';

import { AppText } from './AppText';
import { FieldLabel, type FieldLabelProps } from './FieldLabel';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Column } from './Stack';

interface FormFieldProps
  extends
    Omit<TextInputProps, 'value' | 'onChangeText' | 'style'>,
    Pick<FieldLabelProps, 'label' | 'labelSuffix' | 'labelIcon' | 'labelColor'> {
  /** The field's name in the enclosing `FormProvider`. */
  name: string;
  /** The field that the return key focuses. */
  nextName?: string;
  /** Shows a live counter. Typing past `limits.max` is an error and is never truncated. */
  limits?: LengthLimits;
  hint?: string;
  /** Makes the field multiline. */
  minHeight?: number;
  isPassword?: boolean;
}

export function FormField({
  name,
  nextName,
  label,
  labelSuffix,
  labelIcon,
  labelColor,
  limits,
  hint,
  minHeight,
  isPassword = false,
  ...inputProps
}: FormFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { setFocus } = useFormContext();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<Record<string, string>>({ name });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  const characterCount = countCharacters(value);
  const lengthMessage =
    limits && characterCount > 0 ? describeLengthError(characterCount, limits) : undefined;
  const isTooLong = limits !== undefined && characterCount > limits.max;
  const errorMessage = isTooLong ? lengthMessage : fieldState.error?.message;
  const message = errorMessage ?? lengthMessage ?? hint;
  useAnnouncement(isFocused ? undefined : errorMessage);

  return (
    <Column gap="sm">
      <FieldLabel
        label={label}
        labelSuffix={labelSuffix}
        labelIcon={labelIcon}
        labelColor={labelColor}
        counter={limits && `${characterCount}/${limits.max}`}
        isCounterInvalid={isTooLong}
      />
      <View>
        <TextInput
          ref={ref}
          aria-label={label}
          accessibilityHint={message ?? labelSuffix}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          multiline={minHeight !== undefined}
          secureTextEntry={isPassword && !isRevealed}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.inputBorder}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={2}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          {...(nextName !== undefined && {
            enterKeyHint: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: () => setFocus(nextName),
          })}
          {...inputProps}
          style={[
            styles.input,
            minHeight !== undefined && [styles.multiline, { minHeight }],
            isPassword && styles.password,
            isFocused && styles.focused,
            errorMessage !== undefined && styles.invalid,
          ]}
        />
        {isPassword && (
          <PressableScale
            accessibilityLabel={t(isRevealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          >
            <Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} color="textSecondary" />
          </PressableScale>
        )}
      </View>
      {message !== undefined && (
        <AppText
          variant={errorMessage ? 'captionBold' : 'caption'}
          color={errorMessage ? 'error' : 'textSecondary'}
        >
          {message}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    // A line height misaligns single-line text on iOS, so only multiline fields set one.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    borderRadius: radius.input,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  multiline: { lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
  password: { paddingRight: sizes.input },
  focused: { borderColor: colors.primary, outlineColor: colors.primary, outlineWidth: 1 },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  revealButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
