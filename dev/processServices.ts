import type { Services } from '@/types/services';
import { waitForever } from './faultInjector';

/** Synchronous methods without side effects, which still answer while a killed app unmounts. */
const PURE_METHODS = new Set<string | symbol>(['getPath', 'getUri', 'getFontScale']);

function bindService<Service extends object>(service: Service, isAlive: () => boolean): Service {
  return new Proxy(service, {
    get(target, key) {
      const member: unknown = Reflect.get(target, key);
      if (typeof member !== 'function' || PURE_METHODS.has(key)) {
        return member;
      }
      return (...parameters: unknown[]) => {
        if (!isAlive()) {
          return String(key).startsWith('subscribe') ? () => {} : waitForever();
        }
        const result: unknown = member.apply(target, parameters);
        return result instanceof Promise
          ? result.finally(() => (isAlive() ? undefined : waitForever()))
          : result;
      };
    },
  });
}

/** One process's view of the services. Once it is killed, no call takes effect or settles. */
export function bindServicesToProcess(services: Services, isAlive: () => boolean): Services {
  const { BlurView, ...objects } = services;
  const entries = Object.entries(objects).map(([name, service]) => [
    name,
    bindService(service, isAlive),
  ]);
  return { ...(Object.fromEntries(entries) as typeof objects), BlurView };
}
