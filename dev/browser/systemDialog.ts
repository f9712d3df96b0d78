export interface SystemDialogOptions {
  title: string;
  message: string;
  buttonLabels: string[];
  /** A modal dialog blocks the page; any other is a banner at its top. */
  isModal: boolean;
}

const DIALOG_STYLE = `box-sizing: border-box; width: min(380px, 100vw - 16px); padding: 14px 16px; border: 0;
  border-radius: 20px; background: #2c2c2e; color: white; font: 15px/1.35 system-ui, sans-serif;
  box-shadow: 0 8px 32px #0006; overflow-wrap: anywhere;`;
const BANNER_STYLE = 'position: fixed; top: 8px; z-index: 100000;';
const BUTTON_STYLE = `flex: 1; min-height: 44px; border: 0; border-radius: 12px; background: #48484a;
  color: inherit; font: inherit; font-weight: 600; cursor: pointer;`;

function createElement<TagName extends keyof HTMLElementTagNameMap>(
  tagName: TagName,
  style: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[TagName] {
  const element = document.createElement(tagName);
  element.style.cssText = style;
  element.append(...children);
  return element;
}

/**
 * Draws what a phone's system would, outside the app's React tree.
 * Resolves to the pressed button's label, or to an empty string when closed in another way.
 */
export function showSystemDialog({
  title,
  message,
  buttonLabels,
  isModal,
}: SystemDialogOptions): Promise<string> {
  const buttons = buttonLabels.map((label) => {
    const button = createElement('button', BUTTON_STYLE, label);
    button.onclick = () => dialog.close(label);
    return button;
  });
  const dialog = createElement(
    'dialog',
    isModal ? DIALOG_STYLE : DIALOG_STYLE + BANNER_STYLE,
    createElement('strong', '', title),
    createElement('p', 'margin: 4px 0 12px', message),
    createElement('div', 'display: flex; gap: 8px', ...buttons),
  );
  dialog.ariaLabel = title;
  dialog.dataset.kind = isModal ? 'prompt' : 'banner';
  document.body.append(dialog);

  if (isModal) dialog.showModal();
  // Unlike `show()`, the attribute leaves the focus in the field that is being edited.
  else dialog.open = true;

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}

export function closeBanners(): void {
  document
    .querySelectorAll<HTMLDialogElement>('dialog[data-kind=banner]')
    .forEach((banner) => banner.close());
}
