import { createContext, use } from 'react';

const InModal = createContext(false);

/** On iOS, a modal that closes together with one inside it can stay on screen, dead. */
export default function Modal({ children, ...props }) {
  if (use(InModal)) throw new Error('A Modal inside a Modal can freeze iOS.');
  const Host = 'Modal' as any;
  return (
    <Host {...props}>
      <InModal value>{children}</InModal>
    </Host>
  );
}
