import { STAFF_OF_CHILD } from '../accessTable';
import { TODAY } from '../server';

const ofChild = (what, body?) => ({
  allowed: STAFF_OF_CHILD,
  request: ({ ids }) => ({ path: `/children/${ids.child}/${what}/${TODAY}`, body }),
});

const tapping = (more) => ({
  allowed: STAFF_OF_CHILD,
  request: ({ ids }) => ({
    body: { date: TODAY, children: [{ childId: ids.child, seen: null }], ...more },
  }),
});

export default {
  'GET /groups/:id/roster/:date': {
    allowed: STAFF_OF_CHILD,
    request: ({ ids }) => ({ path: `/groups/${ids.group}/roster/${TODAY}` }),
  },
  'GET /children/:id/records/:date': ofChild('records'),
  'PUT /children/:id/attendance/:date': ofChild('attendance', {
    status: 'present',
    arrivedAt: '08:40',
    leftAt: '14:00',
    pickedUpBy: 'Nənə',
  }),
  'DELETE /children/:id/attendance/:date': ofChild('attendance'),
  'POST /attendance-taps': tapping({ tap: 'checkIn', pickedUpBy: null }),
  'POST /attendance-taps/undo': tapping({}),
};
