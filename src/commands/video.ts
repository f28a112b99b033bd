import type { AppInstance } from './app-instance';

export function playVideo(_app: AppInstance): 'ok' | 'no_video' {
  return 'no_video';
}

export function pauseVideo(_app: AppInstance): 'ok' | 'no_video' {
  return 'no_video';
}

export function toggleVideo(_app: AppInstance): 'ok' | 'no_video' {
  return 'no_video';
}

export function rewindVideo(_app: AppInstance): 'ok' | 'no_video' {
  return 'no_video';
}
