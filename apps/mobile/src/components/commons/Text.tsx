import { cva, type VariantProps } from 'class-variance-authority'
import { memo, type ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native'
import { cn } from '@/lib/cn'

const textClasses = cva('text-ink', {
  variants: {
    variant: {
      display: 'font-display text-2xl',
      title: 'font-strong text-xl',
      heading: 'font-strong text-base',
      body: 'font-body text-base',
      label: 'font-strong text-sm',
      meta: 'text-muted font-body text-sm',
      caption: 'text-muted font-body text-xs',
      figure: 'text-brand font-strong text-lg',
    },
  },
  defaultVariants: { variant: 'body' },
})

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] }

interface TextProps extends NativeTextProps, VariantProps<typeof textClasses> {}

function Text({ variant, className, style, ...rest }: TextProps): ReactElement {
  return (
    <NativeText
      className={cn(textClasses({ variant }), className)}
      style={variant === 'figure' ? [TABULAR, style] : style}
      {...rest}
    />
  )
}

export default memo(Text)
