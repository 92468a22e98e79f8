import {createEmitter} from '../../../src/services/emitter';

const BANNER_DURATION_MS = 8000;

export interface Banner {
  id: string;
  /** The app that shows the banner. */
  source: string;
  title: string;
  body: string;
  href?: string;
  /** Replaces the navigation to `href`. */
  onPress?: () => void;
}

export interface Prompt {
  title: string;
  message: string;
  declineLabel: string;
  acceptLabel: string;
}

interface SystemUiState {
  banners: Banner[];
  prompts: (Prompt & {onAnswer(isAccepted: boolean): void})[];
}

const changes = createEmitter<void>();
let state: SystemUiState = {banners: [], prompts: []};

function setState(update: Partial<SystemUiState>) {
  state = {...state, ...update};
  changes.emit();
}

export const getSystemUiState = () => state;
export const subscribeToSystemUi = changes.subscribe;

export function dismissBanner(id: string): void {
  setState({banners: state.banners.filter(banner => banner.id !== id)});
}

export function showBanner(banner: Banner): void {
  dismissBanner(banner.id);
  setState({banners: [banner, ...state.banners]});
  setTimeout(
    () => setState({banners: state.banners.filter(other => other !== banner)}),
    BANNER_DURATION_MS,
  );
}

/** Resolves to true if the user accepts. Prompts are displayed one at a time. */
export function showPrompt(prompt: Prompt): Promise<boolean> {
  return new Promise(resolve => {
    function onAnswer(isAccepted: boolean) {
      setState({prompts: state.prompts.slice(1)});
      resolve(isAccepted);
    }
    setState({prompts: [...state.prompts, {...prompt, onAnswer}]});
  });
}
