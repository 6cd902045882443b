import { DefaultTheme, type DocumentTitleOptions, type Theme } from '@react-navigation/native'
import { PRODUCT_NAME } from '@romp/shared'
import { useMemo } from 'react'
import { typeScale, useTheme } from '@/theme'

export const headerTitleStyle = {
  fontSize: typeScale.title.fontSize,
  fontWeight: typeScale.title.fontWeight,
}

export const documentTitle: DocumentTitleOptions = {
  formatter: (options, route) => `${String(options?.title ?? route?.name)} · ${PRODUCT_NAME}`,
}

export function useNavigationTheme(): Theme {
  const { colors, dark } = useTheme()
  return useMemo(
    () => ({
      dark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.link,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.hairline,
        notification: colors.primary,
      },
    }),
    [colors, dark],
  )
}
