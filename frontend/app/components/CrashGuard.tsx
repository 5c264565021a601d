import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { Component, type ReactNode } from 'react';
import { common } from '../i18n/common';
import { EmptyState } from './States';

/** Keeps one screen's fault from blanking the whole app. Nothing is reported to anyone. */
export class CrashGuard extends Component<{
  children: ReactNode;
  frame(content: ReactNode): ReactNode;
}> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override render() {
    if (!this.state.crashed) return this.props.children;
    const action = { label: common('retry'), onPress: () => this.setState({ crashed: false }) };
    return this.props.frame(
      <EmptyState icon={faCircleExclamation} title={common('crashed')} action={action} />,
    );
  }
}
