export interface PushData {
  /** The app path that a tap opens. */
  link: string;
}

/** Only the local version exists: it can notify the signed-in user while the app is running. */
export interface PushGateway {
  /** Names whom this device notifies, and asks for permission. Null after signing out. */
  register(token: string | null): Promise<void>;
  send(userId: string, title: string, body: string, data: PushData): Promise<void>;
  onOpen(listener: (data: PushData) => void): () => void;
}
