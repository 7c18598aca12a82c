import {onSchedule} from 'firebase-functions/scheduler';
import {createCallable} from './controllers/createCallable.js';
import {controllers, operations, schedules} from './controllers/index.js';

/**
 * Returns every Cloud Function by name. createContext runs on the first request,
 * because parameters and secrets have no values while a deployment is analyzed.
 */
export const createFunctions = createContext => {
  let context;
  const getContext = () => (context ??= createContext());

  const scheduledFunctions = Object.entries(schedules).map(
    ([name, {schedule, handler, options}]) => ({
      [name]: onSchedule({schedule, timeoutSeconds: 540, ...options}, () =>
        handler(getContext()),
      ),
    }),
  );

  return Object.assign(
    // Publishing a post decodes its photos.
    {api: createCallable({getContext, operations, options: {memory: '1GiB'}})},
    ...scheduledFunctions,
    ...controllers.map(controller => controller.createFunctions?.(getContext)),
  );
};
