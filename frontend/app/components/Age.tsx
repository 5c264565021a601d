import { useNow } from '../hooks/useNow';
import { formatAge } from '../i18n/dates';

/** "12 dk", kept up to date. It goes inside a `Text`. */
export const Age = ({ of }: { of: string }) => formatAge(of, useNow());
