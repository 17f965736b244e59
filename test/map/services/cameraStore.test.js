import { createCameraStore } from '../../../map/services/cameraStore.js';

const HOME = { lat: 47.5, lon: 10.5 };
const NEARBY = { lat: 47.501, lon: 10.5 };
const LAST_VIEW = { lat: -33.9, lon: 151.2, zoom: 9 };

const getRequest = (camera) => camera.getState().cameraRequest;

function createFollowingCamera() {
  const camera = createCameraStore(null);
  camera.receivePosition(HOME);
  camera.followPosition();
  return camera;
}

function createHeadingUpCamera(headingDeg) {
  const camera = createFollowingCamera();
  camera.followHeading();
  camera.receiveHeading(headingDeg);
  return camera;
}

describe('opening', () => {
  test('shows the world without a last view', () => {
    expect(getRequest(createCameraStore(null)).zoom).toBe(2);
  });

  test('shows the last view until there is a position', () => {
    const expected = { center: { lat: -33.9, lon: 151.2 }, zoom: 9 };
    expect(getRequest(createCameraStore(LAST_VIEW))).toEqual(expected);
  });

  test('centres on the first fix only', () => {
    const camera = createCameraStore(LAST_VIEW);
    camera.receivePosition(HOME);
    camera.receivePosition(NEARBY);
    expect(getRequest(camera)).toMatchObject({ center: HOME, zoom: 16 });
  });

  test('keeps a close zoom from the last view', () => {
    const camera = createCameraStore({ ...LAST_VIEW, zoom: 18 });
    camera.receivePosition(HOME);
    expect(getRequest(camera).zoom).toBe(18);
  });

  test('shows an approximate position from further out', () => {
    const camera = createCameraStore(null);
    camera.receivePosition({ ...HOME, isApproximate: true });
    expect(getRequest(camera).zoom).toBe(12);
  });

  test.each([
    ['a pan', (camera) => camera.stopFollowing()],
    ['a tap', (camera) => camera.keepView()],
    ['a rotation', (camera) => camera.setAzimuth(20)],
    ['a search', (camera) => camera.showCoordinate(LAST_VIEW)],
    ['a pinch', (camera) => camera.receiveCamera({ center: LAST_VIEW, zoom: 10 })],
  ])('ignores a first fix that arrives after %s', (_, applyInput) => {
    const camera = createCameraStore(LAST_VIEW);
    camera.receiveCamera({ center: LAST_VIEW, zoom: LAST_VIEW.zoom });
    applyInput(camera);
    camera.receivePosition(HOME);
    expect(getRequest(camera).center.lat).toBe(LAST_VIEW.lat);
  });
});

describe('when the panel changes height', () => {
  function isRequestRepeatedAfter(applyInput) {
    const camera = createCameraStore(null);
    camera.showCoordinate(HOME, 15);
    const request = getRequest(camera);
    applyInput?.(camera);
    camera.repeatRequest();
    return getRequest(camera) !== request;
  }

  test('a coordinate that was just shown is centred again', () => {
    expect(isRequestRepeatedAfter()).toBe(true);
  });

  test.each(['stopFollowing', 'keepView'])('the view stays after %s', (actionName) => {
    expect(isRequestRepeatedAfter((camera) => camera[actionName]())).toBe(false);
  });
});

describe('following', () => {
  test('centres on each fix and leaves the zoom to the user', () => {
    const camera = createFollowingCamera();
    camera.receivePosition(NEARBY);
    expect(getRequest(camera)).toEqual({ center: NEARBY, isAnimated: true });
  });

  test('continues after a tap', () => {
    const camera = createFollowingCamera();
    camera.keepView();
    expect(camera.getState().followMode).toBe('position');
  });

  test('ignores the heading until heading-up is chosen', () => {
    const camera = createFollowingCamera();
    camera.receiveHeading(90);
    expect(camera.getState().azimuthDeg).toBe(0);
  });

  test('keeps the last bearing when a pan ends heading-up', () => {
    const camera = createHeadingUpCamera(90);
    camera.stopFollowing();
    camera.receiveHeading(180);
    expect(camera.getState().azimuthDeg).toBe(90);
  });

  test('keeps the last bearing when the heading is lost', () => {
    const camera = createHeadingUpCamera(90);
    camera.receiveHeading(null);
    expect(camera.getState().azimuthDeg).toBe(90);
  });

  test('follows only the position after the map is turned by hand', () => {
    const camera = createHeadingUpCamera(90);
    camera.setAzimuth(0);
    expect(camera.getState()).toMatchObject({ followMode: 'position', azimuthDeg: 0 });
  });
});
