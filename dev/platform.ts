/** The operating system whose behavior the fakes reproduce. */
export type FakePlatform = 'ios' | 'android';
