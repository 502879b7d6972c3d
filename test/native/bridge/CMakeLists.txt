# The real TurboModule on React Native's own JavaScriptCore runtime.
set(root_directory ${PROJECT_SOURCE_DIR}/../..)
set(react_common ${root_directory}/node_modules/react-native/ReactCommon)
set(codegen_directory ${CMAKE_CURRENT_BINARY_DIR}/build/generated/ios/ReactCodegen)

pkg_check_modules(jsc REQUIRED IMPORTED_TARGET javascriptcoregtk-4.1)
find_path(folly_include folly/dynamic.h HINTS $ENV{CONDA_PREFIX}/include REQUIRED)
foreach(library folly glog fmt)
  find_library(${library}_library ${library} HINTS $ENV{CONDA_PREFIX}/lib REQUIRED)
endforeach()

add_custom_command(OUTPUT ${codegen_directory}/TwolobeSpecsJSI.h
  COMMAND npx react-native codegen --platform ios --source app --outputPath ${CMAKE_CURRENT_BINARY_DIR}
  WORKING_DIRECTORY ${root_directory}
  DEPENDS ${root_directory}/src/api/native/NativeTwolobe.ts)

file(GLOB bridge_sources CONFIGURE_DEPENDS ${root_directory}/engine/bridge/*.cpp)
add_executable(run_script
  runScript.cpp
  ${bridge_sources}
  ${codegen_directory}/TwolobeSpecsJSI.h
  ${react_common}/jsc/JSCRuntime.cpp
  ${react_common}/jsi/jsi/jsi.cpp
  ${react_common}/react/bridging/LongLivedObject.cpp
  ${react_common}/react/nativemodule/core/ReactCommon/TurboModule.cpp)
set_target_properties(run_script PROPERTIES RUNTIME_OUTPUT_DIRECTORY ${PROJECT_BINARY_DIR})
# Android builds the bridge with these flags.
set_source_files_properties(${bridge_sources} PROPERTIES COMPILE_OPTIONS "-Wall;-Werror")
target_compile_options(run_script PRIVATE -O0)
target_compile_definitions(run_script PRIVATE GLOG_USE_GLOG_EXPORT FOLLY_CFG_NO_COROUTINES=1)
target_include_directories(run_script SYSTEM PRIVATE
  ${codegen_directory} ${folly_include} ${react_common} ${react_common}/callinvoker
  ${react_common}/jsi ${react_common}/react/nativemodule/core)
target_link_libraries(run_script PRIVATE
  twolobe_device PkgConfig::jsc ${folly_library} ${glog_library} ${fmt_library})
# folly needs the newer libstdc++ beside it, which the loader finds and the linker does not.
target_link_options(run_script PRIVATE -Wl,--allow-shlib-undefined)
