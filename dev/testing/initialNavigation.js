import { createObservable } from '../../src/utils/observable';

/** `isPending` is true until renderScreen has opened its screen. */
export const initialNavigation = createObservable({ isPending: false });
