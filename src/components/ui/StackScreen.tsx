import type { ReactElement, ReactNode } from 'react';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame, useIsPane } from './ScreenFrame';
import { StackHeader, type StackHeaderProps } from './StackHeader';

interface StackScreenProps extends StackHeaderProps, ScreenBodyProps {
  footer?: ReactNode;
}

/** A pushed screen. As the detail pane of a `SplitView` it has no back button. */
export function StackScreen({
  title,
  leading,
  onBack,
  actions,
  subHeader,
  footer,
  ...bodyProps
}: StackScreenProps): ReactElement {
  const defaultLeading = useIsPane() ? 'none' : 'back';
  return (
    <ScreenFrame>
      <StackHeader
        title={title}
        leading={leading ?? defaultLeading}
        onBack={onBack}
        actions={actions}
        subHeader={subHeader}
        isFullWidth={bodyProps.isFullWidth}
      />
      <ScreenBody {...bodyProps} hasFooter={Boolean(footer)} />
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </ScreenFrame>
  );
}
