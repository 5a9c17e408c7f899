// A browser resizes the page for its keyboard.
export { default } from "@/components/Box";
