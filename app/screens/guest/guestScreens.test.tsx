import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';
import { useBrowsing } from '../../stores/browsing';
import { renderScreen } from '../../testing/render';
import BranchAdminScreen from '../admin/BranchAdminScreen';
import BranchDetailScreen from './BranchDetailScreen';
import BranchesScreen from './BranchesScreen';

const day = { opens: '08:00', closes: '19:00' };
const branch = {
  id: 'branch-1',
  name: { az: 'Günəş Nərimanov' },
  district: { az: 'Nərimanov' },
  description: {},
  address: 'Təbriz 12',
  phone: '+994 12 555 01 01',
  mobile: false,
  links: [],
  hours: [day, day, day, day, day, null, null],
  closedDays: [],
  active: true,
  photos: [{ id: 'photo-1', width: 4, height: 3, thumbhash: null }],
  courses: [
    {
      id: 'course-1',
      branchId: 'branch-1',
      kind: 'programme',
      title: { en: 'Junior group' },
      content: {},
      scheduleText: {},
      included: {},
      ageMin: 24,
      ageMax: 36,
      monthlyPrice: '450.00',
      topic: 'general',
      languages: ['az'],
      dayLength: 'full',
      places: 'open',
      active: true,
    },
  ],
  services: [
    {
      id: 'service-1',
      title: { ru: 'Развозка' },
      description: {},
      price: '90.50',
      unit: 'month',
      topic: 'transport',
      active: true,
    },
  ],
};
const guest = {
  as: 'guest',
  replies: {
    'GET /catalogue': {
      institution: { name: { az: 'Günəş' }, about: {}, phone: null, links: [] },
      branches: [branch],
    },
  },
};

afterEach(() => useBrowsing.setState(useBrowsing.getInitialState()));

test('the list shows a branch at a glance, and search opens it', async () => {
  const { navigations } = await renderScreen(BranchesScreen, guest);
  expect(await screen.findByText('₼450.00')).toBeTruthy();
  expect(screen.getByText('Open until 19:00')).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText('Branch, district or course'), 'нариманов');
  fireEvent.press(screen.getByText('Günəş Nərimanov'));
  expect(navigations).toMatchObject([{ name: 'BranchDetail', params: { id: 'branch-1' } }]);
});

test('a branch hands the call, the route and the question to the phone’s own apps', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderScreen(BranchDetailScreen, { ...guest, params: { id: 'branch-1' } });
  fireEvent.press(await screen.findByLabelText('Call'));
  fireEvent.press(screen.getByLabelText('Route'));
  const maps = Platform.OS === 'ios' ? 'maps://' : 'geo:0,0';
  expect(openURL.mock.calls.flat()).toEqual(['tel:+994125550101', `${maps}?q=T%C9%99briz%2012`]);

  fireEvent.press(await screen.findByLabelText('Count in: Junior group'));
  fireEvent.press(screen.getByLabelText('Count in: Развозка'));
  expect(screen.getByText('₼540.50 a month')).toBeTruthy();
  fireEvent.press(screen.getByText('Ask'));
  expect(share.mock.calls[0][0].message).toContain('Total a month: ₼540.50');
});

test('the editor marks missing languages and withdraws a branch', async () => {
  const { api } = await renderScreen(BranchAdminScreen, {
    as: 'admin',
    params: { id: 'branch-1' },
    replies: { 'GET /branches/:id': branch, 'PATCH /branches/:id': branch },
  });
  expect(await screen.findByText('Not translated: AZ, EN')).toBeTruthy();
  fireEvent.press(screen.getByText('Shown to guests'));
  await waitFor(() =>
    expect(api.callsTo('PATCH /branches/:id')).toMatchObject([{ body: { active: false } }]),
  );
});
