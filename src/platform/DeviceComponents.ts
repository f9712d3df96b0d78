import type { ComponentType, Ref } from 'react';
import type { TextInputInstance, TextInputProps, TextProps } from 'react-native';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** Read and reported through its local date and time fields. */
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  localeTag: string;
  uses24HourClock: boolean;
  colorScheme: 'light' | 'dark';
  onChange: (value: Date) => void;
  /** Called when a `dialog` picker closes without a choice. */
  onCancel: () => void;
}

export interface DateTimePicker {
  /**
   * An `inline` picker draws in place and calls `onChange` on each adjustment.
   * A `dialog` picker opens when mounted and calls `onChange` or `onCancel` once.
   */
  presentation: 'inline' | 'dialog';
  Component: ComponentType<DateTimePickerProps>;
}

export interface PdfViewerFrameHandle {
  postMessage(message: string): void;
}

/** Hosts the page built from pdf-viewer/ and fills its parent. pdfViewerProtocol.ts defines the messages. */
export interface PdfViewerFrameProps {
  ref: Ref<PdfViewerFrameHandle>;
  accessibilityLabel: string;
  onMessage: (message: string) => void;
  /** Called when the page fails to load or its process ends. Must keep its identity between renders. */
  onCrash: () => void;
}

/** Text that follows the system's text size, up to its `maxFontSizeMultiplier`. */
export interface ScaledText {
  Text: ComponentType<TextProps>;
  TextInput: ComponentType<TextInputProps & { ref?: Ref<TextInputInstance> }>;
  /** 1 at the default text size. */
  getFontScale(): number;
}

/** The components that exist only on a phone. */
export interface DeviceComponents {
  dateTimePicker: DateTimePicker;
  PdfViewerFrame: ComponentType<PdfViewerFrameProps>;
  scaledText: ScaledText;
}
