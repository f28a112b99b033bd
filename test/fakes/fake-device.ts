import type {
  AppLifecycle,
  ScreenControl,
  ScreenOrientation,
} from '@/services/device';
import type {
  HardwareInput,
  KeyCombination,
  KeyPress,
} from '@/services/hardware-input';
import type { Unsubscribe } from '@/services/subscription';

class Emitter<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  subscribe = (listener: (value: Value) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  emit(value: Value): void {
    [...this.listeners].forEach(listener => listener(value));
  }
}

export class FakeHardwareInput implements HardwareInput {
  isPointerConnected = false;
  private capturedKeys: KeyCombination[] = [];
  private readonly keys = new Emitter<KeyPress>();
  private readonly shiftClicks = new Emitter();

  subscribeToKeys = this.keys.subscribe;
  subscribeToShiftClick = this.shiftClicks.subscribe;

  setCapturedKeys(combinations: KeyCombination[]): void {
    this.capturedKeys = combinations;
  }

  hasPointer(): boolean {
    return this.isPointerConnected;
  }

  /** Returns whether the app captured the key, as only those are reported. */
  pressKey(key: string, options: Partial<KeyPress> = {}): boolean {
    const press = {
      key,
      hasCommandModifier: false,
      isRepeat: false,
      ...options,
    };
    const isCaptured = this.capturedKeys.some(
      captured =>
        captured.key === key &&
        captured.hasCommandModifier === press.hasCommandModifier,
    );
    if (isCaptured) {
      this.keys.emit(press);
    }
    return isCaptured;
  }

  shiftClick(): void {
    this.shiftClicks.emit();
  }
}

export class FakeLifecycle implements AppLifecycle {
  private isForeground = true;
  private readonly changes = new Emitter<boolean>();
  private readonly backPresses = new Emitter();

  subscribeToForeground = this.changes.subscribe;
  subscribeToBackButton = this.backPresses.subscribe;

  isInForeground(): boolean {
    return this.isForeground;
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.changes.emit(isForeground);
  }

  pressBack(): void {
    this.backPresses.emit();
  }
}

export class FakeScreenControl implements ScreenControl {
  isSplashVisible = true;
  isKeptAwake = false;
  orientation: ScreenOrientation = 'portrait_up';
  userBrightness = 0.4;
  heldBrightness: number | null = null;

  hideSplash(): void {
    this.isSplashVisible = false;
  }

  keepAwake(): Unsubscribe {
    this.isKeptAwake = true;
    return () => {
      this.isKeptAwake = false;
    };
  }

  async getOrientation(): Promise<ScreenOrientation> {
    return this.orientation;
  }

  async getBrightness(): Promise<number> {
    return this.heldBrightness ?? this.userBrightness;
  }

  holdBrightness(level: number | null): void {
    this.heldBrightness = level;
  }
}
