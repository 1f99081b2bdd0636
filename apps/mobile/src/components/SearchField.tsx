import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      isLabelHidden
      role="searchbox"
      placeholder={props.label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        props.value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
