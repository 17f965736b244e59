import { useHeadingState } from '../../location/locationHooks.js';
import { LOCATION_STATUS_TEXT } from '../../location/locationStatusText.js';
import { useLocationProblemResolver } from '../../location/useLocationProblemResolver.js';
import { useFormatters } from '../../storage/useFormatters.js';
import Notice from '../../ui/Notice.js';

const HEADING_NOTICES = {
  calibration: {
    icon: 'infinite',
    title: 'Calibrate compass',
    message: 'Move the phone in a figure of eight, away from metal and magnets.',
  },
  course: {
    tone: 'info',
    icon: 'walk',
    title: 'Steering by GPS course',
    message: 'No compass sensor. Keep walking, with the phone pointing ahead.',
  },
  northUp: {
    tone: 'info',
    icon: 'walk',
    title: 'Walk to get a direction',
    message: 'No compass sensor. North is up until you move.',
  },
};

function selectHeadingNotice({ needsCalibration, isSensorMissing, source }) {
  if (needsCalibration) return HEADING_NOTICES.calibration;
  if (!isSensorMissing) return null;
  return source === 'course' ? HEADING_NOTICES.course : HEADING_NOTICES.northUp;
}

/** Shows the most important of: a location problem, the arrival, a heading problem. */
export default function CompassNotice({ status, guidance }) {
  const { formatLength } = useFormatters();
  const resolveLocationProblem = useLocationProblemResolver();
  const headingNotice = useHeadingState(selectHeadingNotice);

  if (status !== 'ready') {
    const { icon, title, advice, actionLabel } = LOCATION_STATUS_TEXT[status];
    return (
      <Notice
        tone={['searching', 'undetermined'].includes(status) ? 'info' : 'warning'}
        icon={icon}
        title={title}
        message={actionLabel ? null : advice}
        actionLabel={actionLabel}
        onAction={resolveLocationProblem}
      />
    );
  }
  if (guidance.hasArrived) {
    const message = `You are within ${formatLength(guidance.arrivalRadiusM)} of the target.`;
    return <Notice tone="success" title="Arrived" message={message} />;
  }
  return headingNotice && <Notice {...headingNotice} />;
}
