const { CodeGenerator, withMainApplication } = require("expo/config-plugins");

const PROVIDER = "com.facebook.react.modules.network.OkHttpClientProvider";
const SECONDS = "java.util.concurrent.TimeUnit.SECONDS";

const SET_UP_CLIENT = `
    ${PROVIDER}.setOkHttpClientFactory {
      ${PROVIDER}.createClientBuilder()
        .connectTimeout(10, ${SECONDS})
        .readTimeout(90, ${SECONDS})
        .writeTimeout(90, ${SECONDS})
        .dispatcher(okhttp3.Dispatcher().apply { maxRequestsPerHost = 32 })
        .build()
    }
`;

/**
 * React Native's client waits for ever and allows five requests a host, and Firebase cannot abort
 * one. Five that a dead Wi-Fi swallowed would hold up every Retry until the app was restarted.
 */
module.exports = (config) =>
  withMainApplication(config, (application) => {
    application.modResults.contents = CodeGenerator.mergeContents({
      tag: "fieldlark-network-timeouts",
      src: application.modResults.contents,
      newSrc: SET_UP_CLIENT,
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: "//",
    }).contents;
    return application;
  });
