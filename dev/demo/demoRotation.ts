import type { Parent } from '../../src/domain/people';

/** The demo family's 2-2-3 cycle. Index 0 is `DemoContext.startDate`. */
export const DEMO_ASSIGNMENTS = [...'MMCCMMMCCMMCCC'].map((letter): Parent => (letter === 'M' ? 'me' : 'coparent'));

export const DEMO_EXCHANGE_TIME = '17:00';
