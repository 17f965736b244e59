import OpacityCard from './OpacityCard.js';
import RulerSheet from './RulerSheet.js';
import SpotSheet from './SpotSheet.js';
import WaypointSheet from './WaypointSheet.js';

const MAX_SHEET_FRACTION = 0.58;
// The scale bar and the attribution hide a marker this close above a sheet.
const MARKER_MARGIN = 48;

/** The one panel at the bottom of the map: the ruler, else the selection, else the opacity card. */
export default function MapPanel({ camera, interaction, activeOverlay, opacityPreview, layout }) {
  const { ruler, selection, closeSheet } = interaction;
  const { mapHeight, panelHeight, onPanelHeightChange } = layout;
  const sheetProps = {
    maxHeight: mapHeight * MAX_SHEET_FRACTION,
    onHeightChange: onPanelHeightChange,
  };

  function revealCoordinate(coordinate, coveredHeight) {
    camera.revealCoordinate(coordinate, (coveredHeight + MARKER_MARGIN) / mapHeight);
  }

  if (ruler) {
    return (
      <RulerSheet
        ruler={ruler}
        onChange={interaction.changeRuler}
        onPointAdded={(point) => revealCoordinate(point, panelHeight)}
        onClose={closeSheet}
        {...sheetProps}
      />
    );
  }
  const selectionProps = {
    ...sheetProps,
    camera,
    onFirstLayout: (height) => revealCoordinate(selection.spot ?? selection.waypoint, height),
    onClose: closeSheet,
  };
  if (selection.spot) return <SpotSheet selection={selection} {...selectionProps} />;
  if (selection.waypoint) {
    return <WaypointSheet waypoint={selection.waypoint} {...selectionProps} />;
  }
  return (
    activeOverlay && (
      <OpacityCard
        overlay={activeOverlay}
        preview={opacityPreview}
        camera={camera}
        onHeightChange={onPanelHeightChange}
      />
    )
  );
}
