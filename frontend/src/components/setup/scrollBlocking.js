/** On a device, a gesture that has begun takes the finger away from the list by itself. */
export const blockScrolling = () => undefined;
