/** Browsers get no haptics. */
export const tick = () => undefined;
