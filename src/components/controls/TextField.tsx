import { View } from 'react-native';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { AlertText } from '../text/AlertText';
import { CharacterCounter } from '../text/CharacterCounter';

interface TextFieldProps extends AppTextInputProps {
  limit?: number;
  errorMessage?: string;
}

export function TextField({ limit, errorMessage, ...inputProps }: TextFieldProps) {
  return (
    <View className="gap-1">
      <AppTextInput
        placeholder={inputProps.label}
        className={`min-h-12 rounded-field border bg-surfaceMuted px-4 py-3 ${
          errorMessage ? 'border-danger' : 'border-transparent'
        }`}
        {...inputProps}
      />
      {errorMessage ? <AlertText variant="caption">{errorMessage}</AlertText> : null}
      {limit !== undefined && <CharacterCounter text={inputProps.value} limit={limit} />}
    </View>
  );
}
