import { cva, type VariantProps } from 'class-variance-authority'
import { type ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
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
      caption: 'text-subtle font-body text-xs',
      figure: 'font-strong text-lg tabular-nums',
    },
  },
  defaultVariants: { variant: 'body' },
})

interface TextProps extends NativeTextProps, VariantProps<typeof textClasses> {}

export default function Text({ variant, className, ...rest }: TextProps): ReactElement {
  return <NativeText className={cn(textClasses({ variant }), className)} {...rest} />
}
