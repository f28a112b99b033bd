import type { AppInstance } from './app-instance';

export function typeText(_app: AppInstance, _text: string): void {}

export function clearTypedText(_app: AppInstance): void {}

export function handleTypingTap(_app: AppInstance): void {}
