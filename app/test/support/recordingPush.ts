import { createTopicPush } from '../../platform/topicPush';

/** Appends everything that the app passes to the push service to `calls`. */
export const createRecordingPush = (dependencies, calls) => {
  const push = createTopicPush(dependencies);
  return {
    ...push,
    subscribe: (...parameters) => {
      calls.push(['subscribe', ...parameters]);
      return push.subscribe(...parameters);
    },
    unsubscribe: topic => {
      calls.push(['unsubscribe', topic]);
      return push.unsubscribe(topic);
    },
  };
};
