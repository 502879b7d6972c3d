cmake_minimum_required(VERSION 3.13)

# React Native loads the library by this name.
project(appmodules)

# Defines the library from every .cpp file in this directory, the codegen output and the autolinked
# libraries.
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

set(ENGINE_DIR ${CMAKE_CURRENT_SOURCE_DIR}/../../../../../engine)
add_subdirectory(${ENGINE_DIR} engine)
file(GLOB BRIDGE_SOURCES CONFIGURE_DEPENDS ${ENGINE_DIR}/bridge/*.cpp)
target_sources(${CMAKE_PROJECT_NAME} PRIVATE ${BRIDGE_SOURCES})

find_package(oboe REQUIRED CONFIG)
target_link_libraries(${CMAKE_PROJECT_NAME} twolobe_device twolobe_dsp oboe::oboe)
