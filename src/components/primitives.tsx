import type { ComponentType } from 'react';
import { Text, type TextProps, View, type ViewProps } from 'react-native';

type Plain = 'style' | 'children' | 'testID' | 'role' | 'accessible' | 'aria-label' | 'aria-hidden' | 'aria-live';

export type BoxProps = Pick<ViewProps, Plain>;
export type WordsProps = Pick<TextProps, Plain | 'numberOfLines' | 'maxFontSizeMultiplier'> & { 'aria-level'?: number };

/** A view and a text that take no touches and are never measured, which lets the web twin draw them more cheaply. */
export const Box: ComponentType<BoxProps> = View;
export const Words: ComponentType<WordsProps> = Text;
