import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { BoxProps, WordsProps } from './primitives';

// On the web, StyleSheet is also the function that turns styles into class names. The base classes are in index.html.
const resolve = StyleSheet as unknown as (styles: unknown[]) => [className: string, inline: CSSProperties | null];

function attributes(base: string, { style, testID, accessible: _, ...rest }: BoxProps, extra?: CSSProperties): object {
  const [className, inline] = resolve([style]);
  return {
    ...rest,
    className: `${base} ${className}`,
    style: extra ? { ...inline, ...extra } : inline,
    'data-testid': testID,
  };
}

export function Box(props: BoxProps): ReactElement {
  return <div {...attributes('box', props)} />;
}

export function Words({ numberOfLines, maxFontSizeMultiplier: _, ...props }: WordsProps): ReactElement {
  if (!numberOfLines) return <span {...attributes('words', props as BoxProps)} />;
  const base = numberOfLines === 1 ? 'words one-line' : 'words clamped';
  return <span dir="auto" {...attributes(base, props as BoxProps, { WebkitLineClamp: numberOfLines })} />;
}
