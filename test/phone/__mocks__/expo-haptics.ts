import { phone } from '../phone';

export const ImpactFeedbackStyle = { Light: 'light' };
export const impactAsync = jest.fn(async () => {});
phone.onReset(() => impactAsync.mockClear());
