// Jest does not compile Tailwind: class names stay plain props.
export {};
