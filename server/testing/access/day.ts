import { AROUND_CHILD } from '../accessTable';

const aboutChild = (rest) => ({
  allowed: AROUND_CHILD,
  request: ({ ids }) => ({ path: `/children/${ids.child}/${rest}` }),
});

export default {
  'GET /children/:id/days/:date': aboutChild('days/today'),
  'GET /children/:id/weeks/:date': aboutChild('weeks/2025-03-12'),
  'GET /children/:id/months/:month': aboutChild('months/2025-03'),
};
