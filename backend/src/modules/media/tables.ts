import type { Flag } from '../../platform';

declare module '../../platform/database/types' {
  interface Tables {
    media: {
      key: string;
      ownerId: string | null;
      width: number;
      height: number;
      blurhash: string;
      createdAt: number;
      /** When it is to be deleted. Null while a record uses it. */
      expiresAt: number | null;
    };
    mediaUses: { recordId: string; key: string; isPublic: Flag };
  }
}
