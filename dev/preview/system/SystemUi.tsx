import {useSyncExternalStore} from 'react';
import {createPortal} from 'react-dom';

import {AwningIcon} from '../../../src/components/brand/AwningIcon';
import {SystemDialog} from './SystemDialog';
import {
  type Banner,
  dismissBanner,
  getSystemUiState,
  subscribeToSystemUi,
} from './systemUiStore';

const MAX_BANNER_COUNT = 3;

function BannerView({banner}: {banner: Banner}) {
  const {id, source, title, body, href, onPress} = banner;
  return (
    <div className="system-banner">
      <a
        href={href}
        target="_blank"
        rel="noreferrer"
        onClick={event => {
          dismissBanner(id);
          if (onPress) {
            event.preventDefault();
            onPress();
          }
        }}>
        <AwningIcon size={38} />
        <span>
          <small>{source}</small>
          <strong>{title}</strong>
          <span>{body}</span>
        </span>
      </a>
      <button aria-label="Clear banner" onClick={() => dismissBanner(id)}>
        ×
      </button>
    </div>
  );
}

/** What the operating system draws over the app: status bar, banners and prompts. */
export function SystemUi({onOpenDevPanel}: {onOpenDevPanel(): void}) {
  const {banners, prompts} = useSyncExternalStore(
    subscribeToSystemUi,
    getSystemUiState,
  );
  const [prompt] = prompts;
  return createPortal(
    <>
      <button
        className="system-status-bar"
        aria-label="Developer menu"
        onClick={onOpenDevPanel}
      />
      <div className="system-home-indicator" />
      <div className="system-banners" data-testid="system-banners">
        {banners.slice(0, MAX_BANNER_COUNT).map(banner => (
          <BannerView key={banner.id} banner={banner} />
        ))}
      </div>
      {prompt && (
        <SystemDialog key={prompt.title} {...prompt}>
          <p>{prompt.message}</p>
        </SystemDialog>
      )}
    </>,
    document.body,
  );
}
