import type { ComponentProps, ReactElement } from 'react'
import { TextField } from '@/components/TextField'

export function PasswordField(props: ComponentProps<typeof TextField>): ReactElement {
  return <TextField secureTextEntry autoCapitalize="none" {...props} />
}
