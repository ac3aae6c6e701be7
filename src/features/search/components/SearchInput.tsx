import { useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type TextInput } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { TextField } from '@/components/TextField'
import { MAX_QUERY_LENGTH } from '../utils/parseQuery'

interface SearchInputProps {
  value: string
  onChangeText: (text: string) => void
}

export function SearchInput({ value, onChangeText }: SearchInputProps): ReactElement {
  const { t } = useTranslation()
  const inputRef = useRef<TextInput>(null)

  function clearText(): void {
    onChangeText('')
    inputRef.current?.focus()
  }

  return (
    <View style={styles.container}>
      <TextField
        ref={inputRef}
        testID="search-input"
        label={t('search.title')}
        isLabelHidden
        icon="search"
        placeholder={t('search.placeholder')}
        autoFocus
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        value={value}
        onChangeText={onChangeText}
        trailing={
          value !== '' && (
            <IconButton
              icon="x"
              color="textSecondary"
              label={t('search.clear')}
              onPress={clearText}
            />
          )
        }
      />
    </View>
  )
}

const styles = StyleSheet.create({ container: { flex: 1 } })
