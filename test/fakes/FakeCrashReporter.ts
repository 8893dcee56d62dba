import type { CrashReporter } from '@/services/crashReporter';

export class FakeCrashReporter implements CrashReporter {
  errors: unknown[] = [];

  reportError = (error: unknown) => void this.errors.push(error);
}
