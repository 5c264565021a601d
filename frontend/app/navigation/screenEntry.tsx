import type { Role } from '@citylife/contract/accounts';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { type ComponentType, type ReactNode } from 'react';
import { CrashGuard } from '../components/CrashGuard';
import { EmptyState, Skeleton } from '../components/States';
import { requireAccount } from '../hooks/requireAccount';
import { useMe } from '../hooks/useStore';
import { common } from '../i18n/common';
import { Page, Screen } from '../layout/Screen';
import type { ScreenName, ScreenProps } from '../services/navigation';
import { later, type LaterParts } from './later';
import { t } from './texts';

export interface ScreenEntry {
  name: string;
  /** Its URL, with `:name` for a parameter. Other parameters go in the query, as text. */
  path: string;
  component: ComponentType;
}

const framed = (content: ReactNode) => (
  <Screen title="">
    <Page>{content}</Page>
  </Screen>
);

export const loadingScreen = () => framed(<Skeleton />);

function RoleGuard({ role, children }: { role: Role; children: ReactNode }) {
  const me = useMe();
  if (!me) {
    const action = { label: common('signIn'), onPress: () => void requireAccount() };
    return framed(
      <EmptyState icon={faUser} title={t('signInFirst')} hint={t('signInHint')} action={action} />,
    );
  }
  return me.roles.includes(role)
    ? children
    : framed(<EmptyState icon={faLock} title={t('notForYou')} />);
}

/** Wraps a screen so that it cannot crash the app, and opens only for `role`. */
export function guarded<Props extends object>(Content: ComponentType<Props>, role?: Role) {
  return function Guarded(props: Props) {
    const content = (
      <CrashGuard frame={framed}>
        <Content {...props} />
      </CrashGuard>
    );
    return role ? <RoleGuard role={role}>{content}</RoleGuard> : content;
  } as ComponentType;
}

export const screen = <Name extends ScreenName>(
  name: Name,
  path: string,
  content: ComponentType<ScreenProps<Name>>,
  role?: Role,
): ScreenEntry => ({ name, path, component: guarded(content, role) });

/** The screens in `laterParts` that take the parameters which are declared for them. */
type LaterScreenName = {
  [Name in ScreenName & keyof LaterParts]: LaterParts[Name] extends ComponentType<ScreenProps<Name>>
    ? Name
    : never;
}[ScreenName & keyof LaterParts];

export const laterScreen = (name: LaterScreenName, path: string, role?: Role): ScreenEntry => ({
  name,
  path,
  component: guarded(later(name, loadingScreen), role),
});
