// Jest loads this module for global.css. Without it, NativeWind ignores every className under test.
import "react-native-css-interop/dist/runtime/components";
import { StyleSheet } from "react-native-css-interop";

StyleSheet.registerCompiled(JSON.parse(process.env.NATIVE_STYLES_JSON));
