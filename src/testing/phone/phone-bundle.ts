/** What `loadPhone` bundles. */
import { phone } from './phone';

export async function boot(os: 'ios' | 'android') {
  // The adapters ask for the platform as they load.
  phone.reset(os);
  const { services } = await import('@/platform/services');
  const { launchSnug } = await import('@/core/snug');
  return { phone, services, launch: () => launchSnug(services) };
}
