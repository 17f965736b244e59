// The contract of MapView. map/MapView.js implements it with the map page and
// dev/fakes/FakeMapView.js without one.

/**
 * @typedef {{ lat: number, lon: number }} Coordinate
 * @typedef {{ imgX: number, imgY: number }} ImagePoint
 * @typedef {Coordinate | ImagePoint} MapPoint An ImagePoint in image mode, else a Coordinate.
 * @typedef {import('../storage/overlayImageState.js').OverlayImage} OverlayImage
 *
 * @typedef {object} MapImage
 * @property {number} widthPx
 * @property {number} heightPx
 * @property {OverlayImage} [image] Nothing is drawn until its overview exists.
 * @property {ImagePoint[]} [cropPolygon]
 *
 * @typedef {MapImage & { id: string, corners: Coordinate[], opacity: number }} MapOverlay
 *   `corners` run top left, top right, bottom right, bottom left, with unwrapped longitudes.
 *
 * @typedef {object} CameraRequest Holds either `center` or `fitPoints`. In image mode, zoom z
 *   draws an image pixel 2^z CSS pixels wide.
 * @property {MapPoint} [center]
 * @property {number} [zoom] Defaults to the current zoom.
 * @property {MapPoint[]} [fitPoints]
 * @property {number} [maxZoom] Upper limit of the zoom that fits `fitPoints`.
 * @property {boolean} [isAnimated]
 *
 * @typedef {object} MapCamera
 * @property {MapPoint} center The point at the centre of the area inside `padding`.
 * @property {number} zoom
 * @property {number} azimuthDeg
 * @property {MapPoint[]} viewportCorners Of the whole view, clockwise from its top left.
 *
 * @typedef {object} MapMarker
 * @property {string} id
 * @property {'temporary' | 'controlPoint' | 'vertex' | 'handle'} kind
 * @property {MapPoint} point
 * @property {string} [label] Drawn inside a control point or a vertex.
 * @property {string} [accessibilityLabel] Defaults to the kind's name followed by `label`.
 * @property {boolean} [isWarning]
 * @property {boolean} [isSelected]
 * @property {boolean} [isDraggable]
 *
 * @typedef {object} MapLine On a map, each leg follows the shorter arc of its great circle.
 * @property {string} id
 * @property {'measure' | 'navigation' | 'ruler' | 'crop'} kind 'crop' dims what is outside it.
 * @property {MapPoint[]} points
 * @property {boolean} [isClosed]
 *
 * @typedef {Coordinate & { accuracyM: number | null, isStale?: boolean, isApproximate?: boolean }} MapPosition
 */

/**
 * @typedef {object} MapViewProps Longitudes in events are within -180 to 180.
 * @property {'map' | 'image'} [mode] Constant for the life of the component.
 * @property {MapImage} [image] What image mode shows; fitted whole until a camera is requested.
 * @property {string} accessibilityLabel
 * @property {object} [style]
 * @property {'road' | 'satellite' | 'terrain' | 'hybrid'} [baseView]
 * @property {'metric' | 'imperial'} [units] Of the scale bar.
 * @property {number} [azimuthDeg] The compass direction that points up.
 * @property {boolean} [isRotationEnabled] Allows the two-finger rotation gesture.
 * @property {{ top?: number, bottom?: number }} [padding] The CSS pixels that controls cover.
 *   Centring, fitting, the scale bar and the attribution avoid them. A change moves no content.
 * @property {CameraRequest} [cameraRequest] Applied whenever its identity changes.
 * @property {MapOverlay[]} [overlays] Bottom first.
 * @property {MapPosition | null} [position]
 * @property {number | null} [headingDeg]
 * @property {import('../formats/records.js').Waypoint[]} [waypoints] Compared by record identity.
 * @property {string[]} [hiddenGroups]
 * @property {string | null} [selectedWaypointId] Drawn even when it is clustered or hidden.
 * @property {MapMarker[]} [markers]
 * @property {MapLine[]} [lines]
 * @property {(point: MapPoint) => void} [onTap]
 * @property {(point: MapPoint) => void} [onLongPress]
 * @property {(id: string) => void} [onWaypointPress]
 * @property {(id: string) => void} [onMarkerPress]
 * @property {(id: string, point: MapPoint, details: { isFinal: boolean }) => void} [onMarkerDrag]
 * @property {() => void} [onUserPan] A gesture has moved the camera away from its centre.
 * @property {(azimuthDeg: number) => void} [onAzimuthChange] During the rotation gesture.
 * @property {(camera: MapCamera) => void} [onCameraChange] When a movement ends.
 * @property {import('react').Ref<{ getCamera(): Promise<MapCamera> }>} [ref] `getCamera` first
 *   stops inertia or completes a requested movement.
 */

export {};
