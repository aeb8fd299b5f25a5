import { useState, useSyncExternalStore } from 'react';
import { PhoneControls, type PhoneControlsProps } from './PhoneControls';
import { WidgetPreview } from './WidgetPreview';

const PanelContent = (props: PhoneControlsProps) => {
  const { simulation } = props;
  const { notifications, sharedText, widgetTimeline } = useSyncExternalStore(
    simulation.subscribe,
    simulation.getState,
  );
  return (
    <>
      <PhoneControls {...props} />
      <h2>Widgets</h2>
      <WidgetPreview timeline={widgetTimeline} now={simulation.getTime()} />
      <h2>Notifications sent</h2>
      <ul aria-label="Notifications sent">
        {notifications.map(({ title, body, link, channel }, index) => (
          <li key={index}>
            <button
              className="notification"
              onClick={() => simulation.openedLinks.emit(link)}
            >
              <strong>{title}</strong> <span>{body}</span>
              {channel.id === 'silent' && <em> (silent)</em>}
            </button>
          </li>
        ))}
      </ul>
      {sharedText && (
        <>
          <h2>Last shared text</h2>
          <output aria-label="Last shared text">{sharedText}</output>
        </>
      )}
    </>
  );
};

export const DevPanel = (props: PhoneControlsProps) => {
  const [isOpen, setIsOpen] = useState(
    matchMedia('(min-width: 860px)').matches,
  );
  return (
    <details
      open={isOpen}
      onToggle={event => setIsOpen(event.currentTarget.open)}
    >
      <summary>Dev panel</summary>
      {isOpen && <PanelContent {...props} />}
    </details>
  );
};
